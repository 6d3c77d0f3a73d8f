from flask_smorest.fields import Upload
from marshmallow import fields

from awning.schemas import CamelCaseSchema


class FileUploadSchema(CamelCaseSchema):
    file = Upload(required=True)


class ImageSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
