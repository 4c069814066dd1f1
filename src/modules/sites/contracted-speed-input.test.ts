import { contractedSpeedInputSchema, formatContractedSpeedInput } from './contracted-speed-input';

describe('contractedSpeedInputSchema', () => {
  it.each([
    ['100/20', 100, 20],
    [' 100 / 20 Mbit/s ', 100, 20],
    ['100Mbps/20Mbps', 100, 20],
    ['100M/20M', 100, 20],
    ['100x20', 100, 20],
    ['100, 20', 100, 20],
    ['500 100', 500, 100],
    ['１００／２０', 100, 20],
    ['100 down and 20 up', 100, 20],
    ['Upload: 20, download: 100', 100, 20],
    ['20 up', null, 20],
    ['up to 100 megs', 100, null],
    ['1 Gbit', 1000, null],
    ['1 gig', 1000, null],
    ['1/1 Gbps', 1000, 1000],
    ['1 Gbit/s / 50', 1000, 50],
    ['2,5', 2.5, null],
    ['2,5 Gbit/s', 2500, null],
    ['0.768', 0.768, null],
    ['1,000/50', 1000, 50],
    ['1 000', 1000, null],
    ['16.000 kbit/s', 16, null],
    ['100 MB', 100, null],
    ['12.5 MB/s', 100, null],
    ['', null, null],
  ])('parses "%s"', (text, contractedDownMbps, contractedUpMbps) => {
    expect(contractedSpeedInputSchema.parse(text)).toEqual({
      contractedDownMbps,
      contractedUpMbps,
    });
  });

  it.each([
    ['fast', 'Enter the speed in digits, such as 100/20.'],
    ['0', 'Enter a speed above 0.'],
    ['-100', 'Enter a speed above 0.'],
    ['100/-20', 'Enter a speed above 0.'],
    ['50-100', 'Enter one speed for each direction, such as 100/20, instead of a range.'],
    ['100/20/5', 'Enter at most two speeds: download, then upload.'],
    ['100 mph', 'Use only numbers and a unit, such as Mbit or Gbit.'],
    ['1.2.3', 'Use only numbers and a unit, such as Mbit or Gbit.'],
    ['500 Gbit', 'Enter a speed of up to 100 Gbit/s.'],
  ])('names the cause for "%s"', (text, message) => {
    expect(contractedSpeedInputSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });
});

describe('formatContractedSpeedInput', () => {
  it.each([
    [100, 20],
    [1.544, null],
    [null, 20],
    [null, null],
  ])('round-trips %s/%s', (contractedDownMbps, contractedUpMbps) => {
    const fields = { contractedDownMbps, contractedUpMbps };
    expect(contractedSpeedInputSchema.parse(formatContractedSpeedInput(fields))).toEqual(fields);
  });
});
