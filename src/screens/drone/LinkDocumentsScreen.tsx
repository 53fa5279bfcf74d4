import Link from 'lucide-react-native/icons/link';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Typography from '../../components/common/Typography';
import Page from '../../components/page/Page';
import PageFooter from '../../components/page/PageFooter';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { useServices, useWallet } from '../../store/hooks';
import { selectDocuments } from '../../store/selectors/documents';
import { selectDrone } from '../../store/selectors/drones';
import type { StackProps } from '../../types/routes';
import { keyOfListed, listGroups } from '../shared/listing';
import { useAttempt } from '../shared/useAttempt';
import LinkCandidate from './LinkCandidate';

export default function LinkDocumentsScreen({
  navigation,
  route,
}: StackProps<'LinkDocuments'>) {
  const { droneId } = route.params;
  const { t } = useTranslation();
  const { documents } = useServices();
  const { attempt, busy } = useAttempt();
  const name = useWallet(state => selectDrone(state, droneId)?.name ?? '');
  const rated = useWallet(selectDocuments);
  const [chosen, setChosen] = useState<readonly string[]>([]);

  const rows = useMemo(
    () =>
      listGroups([
        [
          t('drone.link.unassigned'),
          rated.filter(({ document }) => document.droneId === null),
        ],
        [
          t('drone.link.elsewhere'),
          rated.filter(
            ({ document }) =>
              document.droneId !== null && document.droneId !== droneId,
          ),
        ],
      ]),
    [droneId, rated, t],
  );

  const toggle = useCallback(
    (id: string) =>
      setChosen(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  const link = () =>
    attempt(async () => {
      await documents.link(chosen, droneId);
      navigation.popTo('DroneDetail', { droneId });
    });

  return (
    <Page title={t('drone.link.title')}>
      <PageList
        data={rows}
        keyExtractor={keyOfListed}
        header={
          rows.length > 0 && (
            <Typography color="inkMuted">
              {t('drone.link.lead', { name })}
            </Typography>
          )
        }
        blank={
          <BlankSlate
            glyph={Link}
            title={t('drone.link.emptyTitle')}
            message={t('drone.link.emptyText')}
          />
        }
        renderRow={row =>
          typeof row === 'string' ? (
            <SectionHeading title={row} />
          ) : (
            <LinkCandidate
              {...row}
              checked={chosen.includes(row.document.id)}
              onToggle={toggle}
            />
          )
        }
      />
      {rows.length > 0 && (
        <PageFooter>
          <Button
            label={t('drone.link.confirm', { count: chosen.length })}
            disabled={chosen.length === 0}
            busy={busy}
            onPress={link}
          />
        </PageFooter>
      )}
    </Page>
  );
}
