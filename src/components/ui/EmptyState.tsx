import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/tokens';

import { Box } from './Box';
import { Button } from './Button';
import { StatusMark } from './StatusMark';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, tone = 'blue', title, message, action }: EmptyStateProps) {
  return (
    <Box align="center" gap="lg" style={styles.container}>
      <StatusMark icon={icon} tone={tone} />
      <Box gap="xs">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {!!message && (
          <Text color="mutedText" isCentered>
            {message}
          </Text>
        )}
      </Box>
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl * 1.5 },
  action: { minWidth: '60%' },
});
