import Calendar from "lucide-react-native/icons/calendar";
import List from "lucide-react-native/icons/list";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import Type from "lucide-react-native/icons/type";

export const questionTypeIcons = { text: Type, choice: List, date: Calendar, yes_no: ToggleRight };
