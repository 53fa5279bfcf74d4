import Page from '../../components/page/Page';

export default function AboutScreen() {
  return <Page title="AboutScreen" />;
}
