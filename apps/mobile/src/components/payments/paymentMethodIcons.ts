import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Landmark from "lucide-react-native/icons/landmark";
import Smartphone from "lucide-react-native/icons/smartphone";

export const paymentMethodIcons = {
  card: CreditCard,
  cash: Banknote,
  bank_transfer: Landmark,
  bizum: Smartphone,
  opening_balance: FileSpreadsheet
};
