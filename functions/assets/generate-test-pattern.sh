#!/bin/sh
# Regenerates init.mp4 and segment.m4s: 2 s of colour bars, padded to a constant 3 Mbit/s.
set -eu
cd "$(dirname "$0")"

ffmpeg -loglevel error -y -f lavfi -i 'smptebars=size=1280x720:rate=30,noise=alls=12:allf=t' -t 2 \
  -c:v libx264 -profile:v main -pix_fmt yuv420p -bf 0 -g 60 \
  -b:v 3M -minrate 3M -maxrate 3M -bufsize 300k -x264-params nal-hrd=cbr \
  -f hls -hls_time 2 -hls_segment_type fmp4 -hls_fmp4_init_filename init.mp4 \
  -hls_segment_options movflags=+skip_sidx:video_track_timescale=15360 \
  -hls_segment_filename 'segment-%d.m4s' playlist.m3u8

mv segment-0.m4s segment.m4s
rm playlist.m3u8
