import { parseCommandOptions } from './command-options';

function parseFlags(flags: string) {
  return parseCommandOptions(`iperf3 -c host ${flags}`)!;
}

describe('parseCommandOptions', () => {
  it.each([
    'iperf3 -c host -u -b 5M -t 20 -P 4 -R',
    'iperf3 --client=host --udp --bitrate=5m --time=20 --parallel=4 --reverse',
    'iperf3 --client host --udp --bandwidth 5000K --time 20 --parallel 4 --reverse',
    'iperf3 -uRc host -b0.005G -t20 -P4',
    'iperf3 -c host -Rub 5000000 -t=20 -P 2 -P 4',
    'iperf3 –c host —udp –b “5M” —time 20 −P 4 –reverse',
    'ana@laptop:~$ sudo /usr/bin/iperf3 -c host -uR -b 5Mbps \\\n  -t 20s -P 4 | tee -a log',
    'PS C:\\iperf3> .\\iperf3.exe -c host -u -b 5M -t 20 -P 4 -R # -t 5 is too short',
    '# Iperf3\u00a0-c iperf3 -u -b 5M -t 20 -P 4 -R;',
    '-c host -u -b 5M -t 20 -P 4 -R',
  ])('reads %j', (text) => {
    expect(parseCommandOptions(text)).toEqual({
      options: {
        mode: 'udp',
        direction: 'download',
        streamCount: 4,
        durationS: 20,
        udpTargetMbps: 20,
      },
      unappliedFlags: [],
    });
  });

  it('returns null for an address', () => {
    expect(parseCommandOptions('my-computer:5201')).toBeNull();
  });

  it('has no options for a command that names only the server', () => {
    expect(parseFlags('-p 5202')).toEqual({ options: null, unappliedFlags: [] });
  });

  it("uses iperf3's defaults for absent flags", () => {
    expect(parseFlags('-u').options).toEqual({
      mode: 'udp',
      direction: 'upload',
      streamCount: 1,
      durationS: 10,
      udpTargetMbps: 1,
    });
  });

  it('joins the commands for two directions, also without their line break', () => {
    const { options } = parseFlags('-t 15 iperf3 -c host -t 15 -R');
    expect(options).toMatchObject({ direction: 'both', durationS: 30 });
  });

  it('keeps the total rate when it limits the streams', () => {
    expect(parseFlags('-u -b 1M -P 20').options).toMatchObject({
      streamCount: 8,
      udpTargetMbps: 20,
    });
  });

  it.each([
    ['-P 20', '-P 20', 'streamCountLimit', { streamCount: 8 }],
    ['-t 3', '-t 3', 'durationLimit', { durationS: 5 }],
    ['-t 0', '-t 0', 'durationLimit', { durationS: 60 }],
    ['-t long', '-t long', 'invalidValue', { durationS: 10 }],
    ['-b 10M', '-b 10M', 'tcpBitrate', { udpTargetMbps: null }],
    ['-u -b 0', '-b 0', 'unlimitedUdp', { udpTargetMbps: null }],
    ['-u -b 10G', '-b 10G', 'udpTargetLimit', { udpTargetMbps: 1000 }],
    ['-u -b 10M/50', '-b 10M/50', 'invalidValue', { udpTargetMbps: null }],
    ['-ub 1M; iperf3 -Rc host -ub 9M', '-b', 'differentBitrates', { udpTargetMbps: null }],
  ])('reports %j as not applied', (flags, flag, reason, options) => {
    expect(parseFlags(flags)).toMatchObject({ options, unappliedFlags: [{ flag, reason }] });
  });

  it('names every flag that has no option', () => {
    const { unappliedFlags } = parseFlags('-l 8K -Ccubic -O 2 -R4Z —bidir --no-delay --dscp=46');
    expect(unappliedFlags.map(({ flag }) => flag).join(' ')).toBe(
      '-l -C -O -4 -Z --bidir --no-delay --dscp',
    );
  });
});
