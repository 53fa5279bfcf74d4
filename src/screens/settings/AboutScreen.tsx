import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Waiting from '../../components/common/Waiting';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { useServices } from '../../store/hooks';
import type { LicenceFile, LicenceNotice } from '../../types/licences';
import LicenceCard from './LicenceCard';
import { loadLicences } from './loadLicences';

export default function AboutScreen() {
  const { t } = useTranslation();
  const { about, report } = useServices();
  const [licences, setLicences] = useState<LicenceFile>();
  const [failed, setFailed] = useState(false);
  // Kept here, because the list unmounts the cards that are far from sight.
  const [opened, setOpened] = useState<readonly LicenceNotice[]>([]);

  useEffect(() => {
    loadLicences().then(setLicences, error => {
      report(error);
      setFailed(true);
    });
  }, [report]);

  const header = (
    <>
      <RowGroup>
        <ListRow
          label={t('common.appName')}
          hint={t('settings.about.version', { version: about.version() })}
        />
        <ListRow
          label={t('settings.about.paid')}
          hint={t('settings.about.paidHint')}
        />
        <ListRow
          label={t('settings.about.private')}
          hint={t('settings.about.privateHint')}
        />
      </RowGroup>
      <SectionHeading title={t('settings.about.licences')} />
    </>
  );

  const blank = failed ? (
    <Notice
      tone="danger"
      title={t('settings.about.failed')}
      message={t('settings.about.failedHint')}
    />
  ) : (
    <Waiting label={t('settings.about.loading')} />
  );

  function renderNotice(notice: LicenceNotice) {
    const open = opened.includes(notice);
    return (
      <LicenceCard
        notice={notice}
        paragraphs={open ? licences?.texts[notice.textIndex] : undefined}
        onPress={() =>
          setOpened(
            open ? opened.filter(each => each !== notice) : [...opened, notice],
          )
        }
      />
    );
  }

  return (
    <Page title={t('settings.pages.About')}>
      <PageList
        data={licences?.notices}
        extraData={opened}
        keyExtractor={({ name, version }) => `${name} ${version}`}
        renderRow={renderNotice}
        header={header}
        blank={blank}
      />
    </Page>
  );
}
