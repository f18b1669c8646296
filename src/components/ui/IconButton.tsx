import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon, ...props }: IconButtonProps) {
  return (
    <RoundButton {...props}>
      <Icon icon={icon} color={props.isDisabled ? 'mutedText' : 'text'} />
    </RoundButton>
  );
}
