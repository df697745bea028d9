import type { ReactElement } from 'react';
import { pageUrl } from '../../utils/links/pages';
import type { LegalPage, ScreenProps } from '../navigation/routes';
import { SheetScreen } from '../ui/Sheet';
import { WebPage } from './WebPage';

const TITLES: Record<LegalPage, string> = { terms: 'Terms', privacy: 'Privacy', support: 'Support' };

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { page } = route.params;
  return (
    <SheetScreen title={TITLES[page]} tall>
      <WebPage url={pageUrl(page)} title={TITLES[page]} />
    </SheetScreen>
  );
}
