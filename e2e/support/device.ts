export const BROWSER = {
  executablePath: process.env.CHROMIUM,
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Seoul',
  // A test cannot intercept what a service worker answers.
  serviceWorkers: 'block',
} as const;
