import type { Wording } from '@contact-center/contract/channel-setup';
import { View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme';
import { useWording } from './i18n';

export function Steps({ steps }: { steps: Wording[] }) {
  const word = useWording();
  const styles = useStyles();
  return (
    <Column gap="sm" role="list">
      {steps.map((step, index) => (
        <Row key={step.en} role="listitem" align="flex-start">
          <View style={styles.number}>
            <Text variant="tiny" tone="text">
              {index + 1}
            </Text>
          </View>
          <Text selectable grow>
            {word(step)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  number: {
    minWidth: 21,
    minHeight: 21,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
