import pytest
from PIL import ExifTags, Image

from coolside.media.images import InvalidImageError, convert_to_jpeg
from tests.media.images import build_jpeg, decode_image, encode_image

JPEG_TOLERANCE = 3
ROTATE_CLOCKWISE = 6


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_becomes_a_jpeg(image_format):
    content = encode_image(Image.new("RGB", (80, 60)), image_format)

    assert decode_image(convert_to_jpeg(content)).format == "JPEG"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((1000, 3200), (500, 1600)), ((800, 600), (800, 600))],
)
def test_long_edge_is_at_most_1600_pixels(size, expected_size):
    assert decode_image(convert_to_jpeg(build_jpeg(size))).size == expected_size


def test_exif_orientation_is_applied_to_the_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    white_top_image = Image.new("RGB", (80, 64), "black")
    white_top_image.paste("white", (0, 0, 80, 32))

    image = decode_image(convert_to_jpeg(encode_image(white_top_image, exif=exif)))

    assert image.size == (64, 80)
    assert [image.convert("L").getpixel((x, 40)) for x in (0, 63)] == pytest.approx(
        [0, 255], abs=JPEG_TOLERANCE
    )


def test_photo_with_a_malformed_exif_tag_is_still_rotated():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.XResolution] = 72.0
    resolution_as_rational, resolution_as_text = b"\x01\x1a\x00\x05", b"\x01\x1a\x00\x02"
    content = build_jpeg(exif=exif.tobytes().replace(resolution_as_rational, resolution_as_text))

    assert decode_image(convert_to_jpeg(content)).size == (60, 80)


def test_camera_position_and_comments_are_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Pixel 9"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 42.0)}
    content = build_jpeg(exif=exif, comment="Meera's flat", xmp=b"<x:xmpmeta/>")

    image = decode_image(convert_to_jpeg(content))

    assert [segment_name for segment_name, _ in image.applist] == ["APP0"]


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_image(convert_to_jpeg(content)).getpixel((0, 0)) == (255, 255, 255)


def test_cmyk_jpeg_becomes_rgb():
    content = encode_image(Image.new("CMYK", (8, 8)))

    assert decode_image(convert_to_jpeg(content)).mode == "RGB"


def test_image_of_40_megapixels_is_accepted():
    content = encode_image(Image.new("L", (8000, 5000)))

    assert decode_image(convert_to_jpeg(content)).size == (1600, 1000)


def test_image_over_40_megapixels_is_refused():
    content = encode_image(Image.new("1", (8000, 5001)), "PNG")

    with pytest.raises(InvalidImageError, match="size=8000x5001"):
        convert_to_jpeg(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    with pytest.raises(InvalidImageError):
        convert_to_jpeg(content[: len(content) // 2])


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg/>", encode_image(Image.new("RGB", (8, 8)), "TIFF")],
    ids=["empty", "PDF", "SVG", "TIFF"],
)
def test_other_file_type_is_refused(content):
    with pytest.raises(InvalidImageError):
        convert_to_jpeg(content)
