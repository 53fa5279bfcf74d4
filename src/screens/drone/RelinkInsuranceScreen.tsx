import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import { useServices, useWallet } from '../../store/hooks';
import { selectNeedingDrone } from '../../store/selectors/documents';
import { selectDrones } from '../../store/selectors/drones';
import type { StackProps } from '../../types/routes';
import ConnectedSummary from '../shared/ConnectedSummary';
import { keyOfListed } from '../shared/listing';
import { useAttempt } from '../shared/useAttempt';
import { useDroneChooser } from '../shared/useDroneChooser';

export default function RelinkInsuranceScreen({
  navigation,
}: StackProps<'RelinkInsurance'>) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { attempt } = useAttempt();
  const chooseDrone = useDroneChooser();
  const drones = useWallet(selectDrones);
  const unassigned = useWallet(selectNeedingDrone);

  const relink = (documentId: string) =>
    attempt(async () => {
      const droneId = await chooseDrone({
        title: t('drone.relink.choose'),
        drones,
      });
      if (droneId) {
        await documents.link([documentId], droneId);
        if (unassigned.length === 1) {
          navigation.goBack();
        }
      }
    });

  return (
    <Page title={t('drone.relink.title')}>
      <PageList
        data={unassigned}
        keyExtractor={keyOfListed}
        header={
          unassigned.length > 0 && (
            <>
              <Typography color="inkMuted">{t('drone.relink.lead')}</Typography>
              {drones.length === 0 && (
                <Button
                  label={t('drone.add')}
                  onPress={() => navigation.navigate('DroneEditor')}
                />
              )}
            </>
          )
        }
        blank={<Notice tone="good" title={t('drone.relink.finished')} />}
        renderRow={rated => (
          <Panel>
            <ConnectedSummary {...rated} />
            {drones.length > 0 && (
              <Button
                kind="outline"
                label={t('drone.relink.choose')}
                onPress={() => relink(rated.document.id)}
              />
            )}
          </Panel>
        )}
      />
    </Page>
  );
}
