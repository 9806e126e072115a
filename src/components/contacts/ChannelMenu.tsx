import type { ComponentProps, ReactNode } from 'react';
import { Menu } from '@/components/ui/Menu';
import type { ContactChannel } from '@/hooks/useContactChannels';

interface Props extends Omit<ComponentProps<typeof Menu>, 'items'> {
  channels: ContactChannel[];
}

/** Uses a single channel directly, and offers a menu of several. */
export function ChannelMenu({ channels, style, renderAnchor }: Props): ReactNode {
  const onlyChannel = channels.length === 1 ? channels[0] : undefined;
  return (
    <Menu
      items={channels}
      style={style}
      renderAnchor={(openMenu) => renderAnchor(onlyChannel?.onPress ?? openMenu)}
    />
  );
}
