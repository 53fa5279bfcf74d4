import Page from '../../components/page/Page';

export default function DisclaimerTextScreen() {
  return <Page title="DisclaimerTextScreen" />;
}
