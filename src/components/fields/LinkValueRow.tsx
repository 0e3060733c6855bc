import { Linking } from 'react-native';

import { AppError } from '../../domain/errors';
import type { ValueOfType } from '../../domain/fieldValue';
import { getLinkUrl } from '../../domain/links';
import { LabeledRow } from '../lists/LabeledRow';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type LinkType = 'phone' | 'email' | 'url';

const LINK_ICONS: Record<LinkType, IconName> = {
  phone: 'phone-outline',
  email: 'email-outline',
  url: 'open-in-new',
};

interface LinkValueRowProps {
  label: string;
  hint?: string;
  value: ValueOfType<LinkType>;
}

export function LinkValueRow({ label, hint, value }: LinkValueRowProps) {
  const text = value.text.replace(/^https:\/\//, '');

  // canOpenURL is skipped: it reports false for every scheme that the native projects do not declare.
  async function openLink() {
    try {
      await Linking.openURL(getLinkUrl(value));
    } catch (cause) {
      throw new AppError('linkUnavailable', {}, { cause });
    }
  }

  return (
    <LabeledRow
      role="link"
      label={label}
      accessibilityLabel={[label, text, hint].filter(Boolean).join(', ')}
      hint={hint}
      trailing={<Icon name={LINK_ICONS[value.type]} size={20} tone="accent" />}
      onPress={openLink}
    >
      <Text tone="accent" numberOfLines={3}>
        {text}
      </Text>
    </LabeledRow>
  );
}
