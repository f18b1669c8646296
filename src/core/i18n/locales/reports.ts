import { defineSection } from '../defineSection';

export const reports = defineSection({
  en: {
    classOf: 'Class of {{year}}',
    industries: {
      it: 'IT',
      finance: 'Finance',
      manufacturing: 'Manufacturing',
      trading: 'Trading',
      consulting: 'Consulting',
      media: 'Media and advertising',
      retail: 'Retail',
      food: 'Food',
      construction: 'Construction and real estate',
      transport: 'Transport and logistics',
      energy: 'Energy and infrastructure',
      healthcare: 'Healthcare',
      education: 'Education',
      public_sector: 'Public sector',
      other: 'Other',
    },
  },
  ja: {
    classOf: '{{year}}年卒',
    industries: {
      it: 'IT',
      finance: '金融',
      manufacturing: 'メーカー',
      trading: '商社',
      consulting: 'コンサルティング',
      media: 'マスコミ・広告',
      retail: '小売・流通',
      food: '食品',
      construction: '建設・不動産',
      transport: '運輸・物流',
      energy: 'エネルギー・インフラ',
      healthcare: '医療・ヘルスケア',
      education: '教育',
      public_sector: '公務員・官公庁',
      other: 'その他',
    },
  },
});
