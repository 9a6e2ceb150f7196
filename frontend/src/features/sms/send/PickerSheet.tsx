import type { SmsRecipient } from '@contact-center/contract/sms';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/theme';
import { useT } from '../i18n';
import { keyOf, withRecipients } from './recipients';

export interface SourceProps {
  onAdd: (recipients: SmsRecipient[]) => void;
  onClose: () => void;
}

interface PickerSheetProps extends SourceProps {
  title: string;
  search: string;
  onSearch: (text: string) => void;
  /** Or what to show until they are known. */
  people: SmsRecipient[] | ReactElement;
  onMore?: () => unknown;
  /** All that match the search, shown or not. */
  everyone: () => Promise<SmsRecipient[]>;
}

export function PickerSheet({ title, people, onMore, onAdd, onClose, ...props }: PickerSheetProps) {
  const t = useT();
  const [chosen, setChosen] = useState<SmsRecipient[]>([]);
  const chosenKeys = new Set(chosen.map(keyOf));
  const chooseAll = useAction(props.everyone, {
    onDone: (all) => setChosen((present) => withRecipients(present, all)),
  });
  const toggle = (person: SmsRecipient) =>
    setChosen(
      chosenKeys.has(keyOf(person))
        ? chosen.filter((one) => keyOf(one) !== keyOf(person))
        : [...chosen, person],
    );
  const rows = (list: SmsRecipient[]) =>
    withRecipients([], list).map((person) => {
      const isChosen = chosenKeys.has(keyOf(person));
      return (
        <Touchable
          key={keyOf(person)}
          role="checkbox"
          aria-checked={isChosen}
          onPress={() => toggle(person)}
        >
          <Row style={{ minHeight: TOUCH_TARGET + 8 }}>
            <Icon icon={isChosen ? SquareCheck : Square} />
            <Column grow gap="none">
              <Text numberOfLines={1}>{person.name || person.number}</Text>
              <Text variant="small" numberOfLines={1}>
                {[person.number, person.company].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        </Touchable>
      );
    });
  const isEmpty = Array.isArray(people) && people.length === 0 && !onMore;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('chooseAll')}
            disabled={isEmpty}
            busy={chooseAll.busy}
            onPress={chooseAll.run}
          />
          <Button
            kind="primary"
            label={t('addCount', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => onAdd(chosen)}
          />
        </>
      }
    >
      <SearchField value={props.search} onChange={props.onSearch} />
      {Array.isArray(people) ? <Column gap="none">{rows(people)}</Column> : people}
      {isEmpty && <Empty title={t('nobody')} hint={t('nobodyHint')} />}
      {onMore && <Button kind="plain" label={t('showMore')} onPress={() => void onMore()} />}
    </Sheet>
  );
}
