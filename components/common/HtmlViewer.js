// Shows self-contained HTML on phones, with scripts off. It fills its parent.

import { WebView } from 'react-native-webview';

export default function HtmlViewer({ html, label }) {
  // The library requires this whitelist for a static `html` source.
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
    />
  );
}
