import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/core/text';
import { getMemberName, type Member } from '@/domains/members/queries';

import { ROLE_TONES } from './roleTones';

/** A user's name, address, role and student details. */
export function PersonRow({ person, onPress }: { person: Member; onPress(): void }) {
  const { t } = useTranslation();
  const { displayName, email, role, studentNo, faculty } = person;
  const name = getMemberName(person);
  const studentDetails = joinDetails(studentNo, faculty);
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} tone={ROLE_TONES[role]} />}
      onPress={onPress}
    >
      {!!displayName && (
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {email}
        </Text>
      )}
      <Box isRow isWrapping gap="xs">
        <Badge label={t(`profile.roles.${role}`)} tone={ROLE_TONES[role]} />
        {!!studentDetails && (
          <Text variant="caption" color="mutedText" style={styles.details}>
            {studentDetails}
          </Text>
        )}
      </Box>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
