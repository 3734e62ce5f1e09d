export const DEMO_PASSWORD = 'plumbline-demo';

export const DEMO_LOGINS = {
  admin: {email: 'admin@plumbline.test', displayName: 'Dana Whitfield'},
  trainer: {email: 'trainer@plumbline.test', displayName: 'Marcus Oyelaran'},
  instructor: {email: 'instructor@plumbline.test', displayName: 'Seo-yeon Han'},
  student: {email: 'student@plumbline.test', displayName: 'Ji-woo Lee'},
};
