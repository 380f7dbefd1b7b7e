export interface Helpline {
  region: string;
  name: string;
  phoneNumber: string;
}

export const CRISIS_HELPLINES: Helpline[] = [
  { region: 'United States and Canada', name: '988 crisis line, call or text', phoneNumber: '988' },
  { region: 'United Kingdom and Ireland', name: 'Samaritans', phoneNumber: '116 123' },
  { region: 'Australia', name: 'Lifeline', phoneNumber: '13 11 14' },
  { region: 'New Zealand', name: 'Need to talk, call or text', phoneNumber: '1737' },
  { region: 'India', name: 'Tele MANAS', phoneNumber: '14416' },
];

export const ABUSE_HELPLINES: Helpline[] = [
  { region: 'United States', name: 'National Domestic Violence Hotline', phoneNumber: '1 800 799 7233' },
  { region: 'United Kingdom', name: 'National Domestic Abuse Helpline', phoneNumber: '0808 2000 247' },
  { region: 'Australia', name: '1800RESPECT', phoneNumber: '1800 737 732' },
];
