import File from 'lucide-react-native/icons/file';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';

/** The types that the server lets a browser show. */
export const isPicture = (contentType: string) =>
  /^image\/(png|jpeg|gif|webp|avif)$/.test(contentType);

export const formatSize = (bytes: number) =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;

interface FileCardProps {
  name: string;
  detail: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FileCard({ name, detail, leading, trailing }: FileCardProps) {
  return (
    <Row style={useStyles().card}>
      {leading ?? <Icon icon={File} tone="muted" />}
      <Column gap="none" style={{ flexShrink: 1 }}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="tiny">{detail}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    maxWidth: 260,
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: space.sm,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
}));
