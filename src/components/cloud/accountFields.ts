/** The fields that the account forms are made of. */

import { MIN_PASSWORD_LENGTH } from '../../../contract/cloud';
import { emailInputProps, type TextFieldProps } from '../common';

export const emailField: TextFieldProps = {
  ...emailInputProps,
  label: 'E-mail address',
  // Lets iOS pair the address with its saved password.
  textContentType: 'username',
};

export const knownPasswordField: TextFieldProps = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const newPasswordField: TextFieldProps = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
};

export const recoveryCodeField: TextFieldProps = {
  label: 'Recovery code',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};
