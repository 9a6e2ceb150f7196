import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useCommonT } from '@/i18n/common';
import { IconButton } from './Button';
import { Icon, type IconShape } from './Icon';
import { Column } from './Layout';
import { LinkRow } from './RowCard';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconShape;
  danger?: boolean;
  /** Ticks the present value, in a menu of values. */
  current?: boolean;
  onPress: () => void;
}

/** An item that does not apply may be left as false or null. */
type MenuItems = (MenuItem | false | null | undefined)[];

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItems;
  onClose: () => void;
}) {
  const choose = (item: MenuItem) => {
    onClose();
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {items.map(
          (item, index) =>
            item && (
              <LinkRow
                key={index}
                {...item}
                trailing={item.current ? <Icon icon={Check} size={18} /> : null}
                onPress={() => choose(item)}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}

/** A button that opens a list of actions. */
export function Menu({
  items,
  label,
  icon = Ellipsis,
}: {
  items: MenuItems;
  label?: string;
  icon?: IconShape;
}) {
  const t = useCommonT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label ?? t('more')} onPress={() => setOpen(true)} />
      {isOpen && (
        <MenuSheet title={label ?? t('more')} items={items} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
