"""The product's operations. They never commit: the calling route, task or command does.

Row locks serialise concurrent writes, and are taken in the order account, family, class.

The statements of a sync or a live refetch are constants with bound parameters, so that
SQLAlchemy does not build them for each request.
"""
