from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(80, 60), **options):
    return encode_image(Image.linear_gradient("L").resize(size).convert("RGB"), **options)


def decode_image(content):
    return Image.open(BytesIO(content))
