import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import { useWallet } from '../../store/hooks';

/** Shown only in a browser that has refused to keep the wallet when it runs short of space. */
export default function StorageNotice() {
  const { t } = useTranslation();
  const erasable = useWallet(state => state.deviceState.storageErasable);
  return erasable ? (
    <Notice
      tone="warning"
      title={t('recovery.erasable.title')}
      message={t('recovery.erasable.message')}
    />
  ) : null;
}
