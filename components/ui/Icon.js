import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Compass from "lucide-react-native/icons/compass";
import Copy from "lucide-react-native/icons/copy";
import Gift from "lucide-react-native/icons/gift";
import Hand from "lucide-react-native/icons/hand";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import Sparkles from "lucide-react-native/icons/sparkles";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Trash2 from "lucide-react-native/icons/trash-2";
import Trophy from "lucide-react-native/icons/trophy";
import Undo2 from "lucide-react-native/icons/undo-2";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { usePalette } from "../../context/palette";

const SHAPES = {
  add: Plus,
  alert: CircleAlert,
  back: ChevronLeft,
  bell: Bell,
  calendar: Calendar,
  check: Check,
  close: X,
  completed: ListChecks,
  copy: Copy,
  delete: Trash2,
  down: ChevronDown,
  edit: Pencil,
  forward: ChevronRight,
  group: Users,
  habits: Sparkles,
  hand: Hand,
  leaderboard: Trophy,
  leave: LogOut,
  lost: Compass,
  moveUp: ArrowUp,
  myDay: Sun,
  offline: WifiOff,
  prize: Gift,
  profile: User,
  progress: ChartNoAxesColumn,
  search: Search,
  share: Share,
  star: Star,
  today: House,
  undo: Undo2,
  up: ChevronUp,
  workload: Scale,
};

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "ink",
  filled,
  weight = 2,
}) {
  const color = usePalette()[tone];
  const Shape = SHAPES[name];
  return (
    <Shape
      aria-hidden
      color={color}
      fill={filled ? color : "none"}
      size={size}
      strokeWidth={weight}
      style={KEEP_SIZE}
    />
  );
});
