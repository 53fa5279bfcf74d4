import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageGlyph from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import type { FileSource } from '../../services/intake';
import { useServices } from '../../store/hooks';
import type { StagedFile } from '../../types/records';

/** Asks where a file comes from, lets the user pick it and stages it. Null when they cancel. */
export function useFileChoice() {
  const { t } = useTranslation();
  const { intake } = useServices();
  const { ask, showWaiting } = useSheets();

  async function stageFrom(source: FileSource): Promise<StagedFile | null> {
    const picked = await intake.pick(source);
    return (
      picked && showWaiting(t('document.source.copying'), intake.stage(picked))
    );
  }

  const sourceChoices = [
    { answer: 'file', label: t('document.source.file'), glyph: FolderOpen },
    {
      answer: 'photo',
      label: t('document.source.photo'),
      glyph: ImageGlyph,
      kind: 'outline',
    },
  ] as const;

  async function askAndStage(
    title: string,
    message: string,
  ): Promise<StagedFile | null> {
    const source = await ask({ title, message, choices: sourceChoices });
    return source ? stageFrom(source) : null;
  }

  return { sourceChoices, stageFrom, askAndStage };
}
