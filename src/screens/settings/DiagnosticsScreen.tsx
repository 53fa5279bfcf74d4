import Page from '../../components/page/Page';

export default function DiagnosticsScreen() {
  return <Page title="DiagnosticsScreen" />;
}
