export { SignUpScreen as default } from "../src/screens/SignUpScreen/SignUpScreen";
