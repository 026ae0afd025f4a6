const EMAIL = /^[^\s@\0]+@[^\s@\0]+$/;

/** What is wrong with an email and password, by field, for the form and the server; else null. */
export function credentialErrors({email, password}) {
  const errors = {};
  if (typeof email !== 'string' || email.length > 254 || !EMAIL.test(email.trim())) {
    errors.email = 'Enter an email address';
  }
  if (typeof password !== 'string' || password.length < 8 || password.length > 200) {
    errors.password = 'A password has 8 to 200 characters';
  }
  return Object.keys(errors).length ? errors : null;
}
