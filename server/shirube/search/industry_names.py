"""The words by which students search for the reports of an industry."""

from shirube.reports.models import Industry

NAMES_BY_INDUSTRY = {
    Industry.IT: "IT業界 情報通信業界",
    Industry.FINANCE: "finance financial 金融業界",
    Industry.MANUFACTURING: "manufacturing manufacturers メーカー 製造業界",
    Industry.TRADING: "trading 商社業界",
    Industry.CONSULTING: "consulting コンサルティング業界 コンサル業界",
    Industry.MEDIA: "media advertising マスコミ業界 メディア業界 広告業界",
    Industry.RETAIL: "retail 小売業界 流通業界",
    Industry.FOOD: "food 食品業界",
    Industry.CONSTRUCTION: "construction real estate 建設業界 不動産業界",
    Industry.TRANSPORT: "transportation logistics 運輸業界 物流業界",
    Industry.ENERGY: "energy infrastructure エネルギー業界 インフラ業界",
    Industry.HEALTHCARE: "healthcare 医療業界 ヘルスケア業界",
    Industry.EDUCATION: "education 教育業界",
    Industry.PUBLIC_SECTOR: "public sector civil service 公務員 官公庁",
}
