import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Button from '../../components/common/Button';
import Typography from '../../components/common/Typography';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import FormSection from '../../components/form/FormSection';
import {
  BLANK_ITEM,
  itemCountProblem,
  type ChecklistDraft,
} from '../../rules/validation/checklist';
import ItemField from './ItemField';

export default function ItemFields() {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray<ChecklistDraft>({
    name: 'items',
  });
  const total = fields.length;
  const [addRefused, setAddRefused] = useState(false);
  const problem = itemCountProblem(addRefused ? total + 1 : total);
  const error = problem && t(problem);
  useAnnouncement(error);

  function addItem(): void {
    if (itemCountProblem(total + 1)) {
      setAddRefused(true);
    } else {
      append(BLANK_ITEM, { focusName: `items.${total}.text` });
    }
  }

  function moveItem(from: number, to: number): void {
    move(from, to);
    AccessibilityInfo.announceForAccessibility(
      t('checklist.editor.moved', { number: to + 1, total }),
    );
  }

  function removeItem(index: number): void {
    remove(index);
    setAddRefused(false);
  }

  return (
    <FormSection title={t('checklist.editor.items')}>
      {fields.map(({ id }, index) => (
        <ItemField
          key={id}
          index={index}
          last={index === total - 1}
          onMove={to => moveItem(index, to)}
          onRemove={() => removeItem(index)}
        />
      ))}
      {error ? (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      ) : null}
      <Button
        kind="outline"
        glyph={Plus}
        label={t('checklist.editor.addItem')}
        onPress={addItem}
      />
    </FormSection>
  );
}
