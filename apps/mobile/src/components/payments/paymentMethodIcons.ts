import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";

export const paymentMethodIcons = { card: CreditCard, cash: Banknote };
