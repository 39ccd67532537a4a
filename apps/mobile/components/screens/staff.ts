export { SignIn } from './account/SignIn';
export { SignUp } from './account/SignUp';
export { Home } from './home/Home';
export { StaffLayout } from './shell/StaffLayout';
export { StaffTabs } from './shell/StaffTabs';
export { Unsent } from './unsent/Unsent';
