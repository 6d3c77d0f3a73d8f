from marshmallow import fields

from awning.schemas import CamelCaseSchema


class AlertSchema(CamelCaseSchema):
    variant_id = fields.UUID(required=True)
    product_id = fields.UUID(required=True)
    stock_qty = fields.Float(required=True)


class SlowMovingAlertSchema(AlertSchema):
    idle_days = fields.Integer(required=True)
    stock_value = fields.Integer(required=True, allow_none=True)


class RestockAlertSchema(AlertSchema):
    sold_qty = fields.Float(required=True)
    target_qty = fields.Float(required=True)
    suggested_qty = fields.Integer(required=True)
    supplier_id = fields.UUID(required=True, allow_none=True)


class StockAlertsSchema(CamelCaseSchema):
    slow_moving = fields.List(fields.Nested(SlowMovingAlertSchema), required=True)
    restock = fields.List(fields.Nested(RestockAlertSchema), required=True)
    sales_window_days = fields.Integer(required=True)
