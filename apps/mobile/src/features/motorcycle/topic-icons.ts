import type { TopicId } from '@campus/domain';
import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Link from 'lucide-react-native/icons/link';
import Repeat from 'lucide-react-native/icons/repeat';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

export const TOPIC_ICONS: Record<TopicId, LucideIcon> = {
  oil: Droplet,
  tyres: CircleDot,
  chain: Link,
  brakes: Disc3,
  battery: BatteryCharging,
  spark_plug: Zap,
  cvt_belt: Repeat,
  gear_oil: Cog,
  air_filter: Wind,
};
