import type { WeatherSource } from '@/services/weather';

export const fixedWeather: WeatherSource = {
  sunTimes: () => ({ sunrise: '06:01', sunset: '18:02' }),
  temperature: async () => 16.4,
};
