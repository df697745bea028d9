import { observer } from 'mobx-react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '../../../domain/poll';
import { feeds } from '../../utils/stores/feeds';
import { space } from '../../utils/theme';
import { CATEGORY_ICONS } from '../poll/icons';
import { Chip } from '../ui/Chip';

export const CategoryChips = observer(function CategoryChips() {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Show a category first"
      // A mouse cannot swipe the row, so it needs the bar.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          label={category}
          icon={CATEGORY_ICONS[category]}
          selected={feeds.category === category}
          onPress={() => feeds.toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: 10 },
});
