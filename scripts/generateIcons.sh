#!/usr/bin/env bash
# Renders every launcher and splash bitmap from assets/brand. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

android_resources=android/app/src/main/res
ios_assets=ios/Keepist/Images.xcassets
layers=$(mktemp -d)
trap 'rm -r "$layers"' EXIT

# Centers the layer, scaled to content_size pixels, on a transparent square of canvas_size pixels.
write_png() {
  local layer_name=$1 content_size=$2 canvas_size=$3 output_path=$4
  mkdir -p "$(dirname "$output_path")"
  convert "$layers/$layer_name.png" -resize "$content_size" -background none -gravity center \
    -extent "${canvas_size}x${canvas_size}" -strip "PNG32:$output_path"
}

rsvg-convert --width 1024 assets/brand/iconBackground.svg --output "$layers/background.png"
rsvg-convert --width 1024 assets/brand/iconForeground.svg --output "$layers/foreground.png"
convert "$layers/background.png" "$layers/foreground.png" -composite "$layers/square.png"
convert "$layers/square.png" \
  \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
  -alpha off -compose CopyOpacity -composite "$layers/rounded.png"

write_png rounded 512 512 assets/icon.png

# App Store Connect rejects a default icon with an alpha channel. iOS fills the dark icon's background.
convert "$layers/square.png" -strip "PNG24:$ios_assets/AppIcon.appiconset/AppIcon.png"
write_png foreground 1024 1024 "$ios_assets/AppIcon.appiconset/AppIconDark.png"
for scale in 2 3; do
  size=$((112 * scale))
  write_png rounded $size $size "$ios_assets/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png"
done

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  mipmaps=$android_resources/mipmap-${density%:*}
  drawables=$android_resources/drawable-${density%:*}
  dpi=${density#*:}
  write_png rounded $((44 * dpi / 160)) $((48 * dpi / 160)) "$mipmaps/ic_launcher.png"
  write_png background $((108 * dpi / 160)) $((108 * dpi / 160)) "$mipmaps/ic_launcher_background.png"
  write_png foreground $((68 * dpi / 160)) $((108 * dpi / 160)) "$mipmaps/ic_launcher_foreground.png"
  write_png rounded $((112 * dpi / 160)) $((288 * dpi / 160)) "$drawables/bootsplash_logo.png"
done
