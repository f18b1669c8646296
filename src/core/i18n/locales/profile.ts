import { defineSection } from '../defineSection';

export const profile = defineSection({
  en: {
    setupTitle: 'Tell us about you',
    setupMessage: 'Hosts see this when you reserve a place. You can change it in Settings.',
    displayName: 'Name',
    studentNo: 'Student number',
    studentNoHint: '8 letters and digits, as on your student card.',
    studentNoFormat: 'Enter the 8 letters and digits on your student card.',
    faculty: 'Faculty',
    gradYear: 'Graduation year',
    gradYearOption: 'Class of {{year}}',
    gradYearPlaceholder: 'Choose a year',
    gradYearRequired: 'Choose your graduation year.',
    role: 'I am a',
    roleHint: 'Offer holders can write a report for younger students.',
    roles: {
      student: 'Student',
      offer_holder: 'Offer holder',
      staff: 'Staff',
      advisor: 'Advisor',
    },
    finishSetup: 'Save and continue',
    errors: {
      profile_incomplete: 'Complete your profile first.',
    },
  },
  ja: {
    setupTitle: 'プロフィールを登録',
    setupMessage: '予約したイベントの主催者に伝わります。あとから設定で変更できます。',
    displayName: '氏名',
    studentNo: '学籍番号',
    studentNoHint: '学生証に記載された8桁の英数字',
    studentNoFormat: '学生証の8桁の英数字を入力してください。',
    faculty: '学部',
    gradYear: '卒業年',
    gradYearOption: '{{year}}年卒',
    gradYearPlaceholder: '選択してください',
    gradYearRequired: '卒業年を選択してください。',
    role: '現在の状況',
    roleHint: '内定者は、後輩に向けて体験記を書けます。',
    roles: {
      student: '就活生',
      offer_holder: '内定者',
      staff: 'スタッフ',
      advisor: 'アドバイザー',
    },
    finishSetup: '保存して始める',
    errors: {
      profile_incomplete: '先にプロフィールを登録してください。',
    },
  },
});
