import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipField } from '@/components/ui/ChipField';
import { TextField } from '@/components/ui/TextField';
import { MESSAGE_LIMITS } from '@/domains/advice/form';
import { TOPICS } from '@/domains/advice/types';
import { size, typography } from '@/tokens';

export function MessageFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('advice.editor.title')}
        characterLimit={MESSAGE_LIMITS.title.maxLength}
      />
      <ChipField
        name="topic"
        label={t('advice.topic')}
        options={TOPICS.map((value) => ({ value, label: t(`advice.topics.${value}`) }))}
      />
      <TextField
        name="body"
        label={t('advice.editor.body')}
        placeholder={t('advice.editor.bodyPlaceholder')}
        hint={t('advice.editor.bodyHint')}
        characterLimit={MESSAGE_LIMITS.body.maxLength}
        multiline
        // The field grows with its text, so that only the form scrolls.
        scrollEnabled={false}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: size.control * 5, lineHeight: typography.body.lineHeight },
});
