import type {Mail} from './mailer';

export function resetMail(to: string, code: string, minutes: number, language = 'en'): Mail {
  if (language.startsWith('ko')) {
    return {
      to,
      subject: 'Plumbline 비밀번호 재설정 코드',
      text: `앱에 이 코드를 입력하세요: ${code}\n\n코드는 ${minutes}분 동안 유효합니다. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.`,
    };
  }
  return {
    to,
    subject: 'Your Plumbline password reset code',
    text: `Enter this code in the app: ${code}\n\nIt works for ${minutes} minutes. If you did not ask for it, ignore this mail.`,
  };
}
