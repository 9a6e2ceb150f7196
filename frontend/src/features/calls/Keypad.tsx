import { KEYPAD } from '@contact-center/contract/calls';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, radius } from '@/theme';

/** A long press on 0 gives the plus. */
export function Keypad({
  onPress,
  disabled,
}: {
  onPress: (key: string) => void;
  disabled?: boolean;
}) {
  const styles = useStyles();
  return (
    <Row wrap>
      {KEYPAD.map((key) => (
        <Touchable
          key={key}
          disabled={disabled}
          onPress={() => onPress(key)}
          onLongPress={() => onPress(key === '0' ? '+' : key)}
          style={styles.key}
        >
          <Text variant="name" style={styles.digit}>
            {key}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  digit: { fontSize: 22, lineHeight: 28 },
}));
