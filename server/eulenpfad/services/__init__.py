"""The product's operations. They never commit: the calling route, task or command does.

Row locks serialise concurrent writes, and are taken in the order account, family, class.
"""
