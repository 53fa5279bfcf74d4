import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Panel from '../../components/common/Panel';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import { useWallet } from '../../store/hooks';
import { selectOperator } from '../../store/selectors/operator';
import type { StackProps } from '../../types/routes';
import DocumentReminder from '../reminder/DocumentReminder';
import OperatorPanel from './OperatorPanel';

export default function OperatorIdScreen({
  navigation,
}: StackProps<'OperatorId'>) {
  const { t } = useTranslation();
  const operator = useWallet(selectOperator);
  return (
    <Page
      title={t('operator.title')}
      action={
        <Button
          kind="quiet"
          label={t('common.edit')}
          onPress={() => navigation.navigate('OperatorEditor')}
        />
      }
    >
      <PageScroll tabIndex={0}>
        {operator && <OperatorPanel operator={operator} />}
        {operator?.expiryDate && (
          <Panel>
            <DocumentReminder document={operator} />
          </Panel>
        )}
      </PageScroll>
    </Page>
  );
}
