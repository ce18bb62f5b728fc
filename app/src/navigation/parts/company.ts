import { RegisterScreen } from '../../features/auth/RegisterScreen';
import { CompanyFormScreen } from '../../features/settings/CompanyFormScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';

export default {
  RegisterScreen,
  SettingsScreen,
  CompanyFormScreen,
};
