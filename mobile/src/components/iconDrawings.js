import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Bell from "lucide-react-native/icons/bell";
import BookOpen from "lucide-react-native/icons/book-open";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Check from "lucide-react-native/icons/check";
import ChefHat from "lucide-react-native/icons/chef-hat";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Crown from "lucide-react-native/icons/crown";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import Gauge from "lucide-react-native/icons/gauge";
import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import Image from "lucide-react-native/icons/image";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Link from "lucide-react-native/icons/link";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import Milk from "lucide-react-native/icons/milk";
import MilkOff from "lucide-react-native/icons/milk-off";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Refrigerator from "lucide-react-native/icons/refrigerator";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Star from "lucide-react-native/icons/star";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Store from "lucide-react-native/icons/store";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Upload from "lucide-react-native/icons/upload";
import User from "lucide-react-native/icons/user";
import Utensils from "lucide-react-native/icons/utensils";
import WheatOff from "lucide-react-native/icons/wheat-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";

export const iconDrawings = {
  "arrow-left": ArrowLeft,
  "arrow-left-right": ArrowLeftRight,
  bell: Bell,
  "book-open": BookOpen,
  calendar: Calendar,
  camera: Camera,
  "camera-off": CameraOff,
  check: Check,
  "chef-hat": ChefHat,
  "chevron-down": ChevronDown,
  "chevron-right": ChevronRight,
  circle: Circle,
  "circle-check": CircleCheck,
  "circle-question-mark": CircleQuestionMark,
  "circle-x": CircleX,
  "clipboard-paste": ClipboardPaste,
  "cooking-pot": CookingPot,
  crown: Crown,
  download: Download,
  "external-link": ExternalLink,
  gauge: Gauge,
  heart: Heart,
  house: House,
  image: Image,
  info: Info,
  lightbulb: Lightbulb,
  link: Link,
  "log-in": LogIn,
  "log-out": LogOut,
  "map-pin": MapPin,
  milk: Milk,
  "milk-off": MilkOff,
  minus: Minus,
  pencil: Pencil,
  plus: Plus,
  "refresh-cw": RefreshCw,
  refrigerator: Refrigerator,
  "scan-barcode": ScanBarcode,
  search: Search,
  settings: Settings,
  "share-2": Share2,
  "shopping-basket": ShoppingBasket,
  "shopping-cart": ShoppingCart,
  "sliders-horizontal": SlidersHorizontal,
  star: Star,
  stethoscope: Stethoscope,
  store: Store,
  tag: Tag,
  trash: Trash,
  "triangle-alert": TriangleAlert,
  upload: Upload,
  user: User,
  utensils: Utensils,
  "wheat-off": WheatOff,
  "wifi-off": WifiOff,
  x: X,
};
