import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SearchResults } from '@/components/search/SearchResults';
import { SearchStart } from '@/components/search/SearchStart';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { goBack } from '@/core/navigation';
import { getQueryValidity, MAX_QUERY_LENGTH, normalizeQuery } from '@/domains/search/queries';
import { useRecentQueries } from '@/domains/search/recentQueries';
import { spacing } from '@/tokens';

export default function SearchScreen() {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const { addQuery } = useRecentQueries();
  const query = normalizeQuery(input);
  const validity = getQueryValidity(query);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function commitQuery(committedQuery: string) {
    Keyboard.dismiss();
    addQuery(committedQuery);
  }

  function selectQuery(selectedQuery: string) {
    setInput(selectedQuery);
    commitQuery(selectedQuery);
  }

  return (
    <Screen>
      <Box isRow gap="sm" style={styles.header}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
        <Box isFlexible>
          <SearchInput
            autoFocus
            placeholder={t('common.search')}
            value={input}
            isInvalid={validity === 'tooLong'}
            onChangeText={setInput}
            onSubmitEditing={() => validity === 'valid' && commitQuery(query)}
          />
        </Box>
      </Box>
      <KeyboardAwareScrollView
        ref={scrollView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.listContent}
      >
        {validity === 'empty' && <SearchStart onSelect={selectQuery} />}
        {validity === 'tooLong' && (
          <Banner
            tone="red"
            title={t('common.validation.tooLong', { maxLength: MAX_QUERY_LENGTH })}
          />
        )}
        {validity === 'valid' && (
          <SearchResults query={query} onOpen={commitQuery} onClear={() => setInput('')} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
