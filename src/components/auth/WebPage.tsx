import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { SERVER_ADDRESS } from '../../utils/platform/serverAddress';
import { useColors } from '../../utils/theme';
import { ErrorState } from '../ui/ErrorState';

export function WebPage({ url, title }: { url: string; title: string }): ReactElement {
  const { ground, accent } = useColors();
  const [failed, setFailed] = useState(false);
  if (failed) return <ErrorState message="Check your connection and try again." onRetry={() => setFailed(false)} />;
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      // Any other address, such as a mail link, opens outside the app.
      originWhitelist={[SERVER_ADDRESS]}
      startInLoadingState
      renderLoading={() => <ActivityIndicator color={accent} style={StyleSheet.absoluteFill} />}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
      style={{ backgroundColor: ground }}
    />
  );
}
