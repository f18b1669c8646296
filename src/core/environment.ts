export interface Environment {
  apiUrl: string;
  /** Used until the server has reported its own value, such as on a first start in an outage. */
  websiteUrl: string;
}

export function parseEnvironment({ apiUrl, websiteUrl }: Partial<Environment>): Environment {
  if (!apiUrl || !websiteUrl) {
    throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_WEBSITE_URL must be set at build time');
  }
  return { apiUrl: apiUrl.replace(/\/$/, ''), websiteUrl };
}
