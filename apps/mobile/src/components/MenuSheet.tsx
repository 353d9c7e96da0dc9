import type { Glyph } from './Icon';
import { Panel } from './Panel';
import { PanelRow } from './PanelRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: Glyph;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, subtitle, items, onClose }: Props) {
  function selectItem(item: MenuItem) {
    onClose();
    // iOS presents one modal at a time, and an item may open another.
    requestAnimationFrame(() => item.onPress());
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Panel>
        {items.map((item) => (
          <PanelRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </Panel>
    </Sheet>
  );
}
