// Shows self-contained HTML in browsers, with scripts off. It fills its parent.

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export default function HtmlViewer({ html, label }) {
  return <iframe title={label} srcDoc={html} sandbox="" style={FRAME_STYLE} />;
}
