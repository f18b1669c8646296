import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';

interface SearchInputProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput(props: SearchInputProps) {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clear')}
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    >
      <Icon icon={X} color="mutedText" />
    </Touchable>
  );
  return (
    <TextInput
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
