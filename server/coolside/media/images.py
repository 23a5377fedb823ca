from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from coolside.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 70
MAX_EDGE_PIXELS = 1600
MAX_PIXEL_COUNT = 40_000_000


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the other tags again, and raises for one with a malformed value.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def convert_to_jpeg(content: bytes) -> bytes:
    """Return an upright JPEG of at most MAX_EDGE_PIXELS, with no metadata."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise InvalidImageError(
                f"size={image.width}x{image.height} exceeds max_pixel_count={MAX_PIXEL_COUNT}"
            )
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        apply_orientation(image)
        upright_image = image.convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError(f"file is not an image: cause={type(error).__name__}") from None
    # A new image has no metadata, and gives transparent pixels a white background.
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
