import { getServerInfo } from '@cab/core/api/service';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';

export function Disclosure(): ReactNode {
  const format = useFormat();
  const days = useRead(getServerInfo, {}).data?.offTripRetentionDays;
  const promises = [
    { icon: Power, text: 'Sharing stops when you switch to Not Available or sign out.' },
    { icon: Lock, text: 'Only your company sees your position, speed and direction.' },
    { icon: Route, text: 'You get the route and distance of each trip in your History.' },
    {
      icon: CalendarClock,
      text: `Routes of trips are kept. Other positions are deleted after ${days ? format.count(days, 'day') : 'a set time'}.`,
    },
  ];
  return (
    <Slip>
      {promises.map(({ icon, text }, index) => (
        <Row key={index} gap={12} align="flex-start">
          <Icon icon={icon} size={20} />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Slip>
  );
}
