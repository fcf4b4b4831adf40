# Nitro's headers include each other by file name, and as <NitroModules/name>. This links them all into
# ${INCLUDE_DIRECTORY}/NitroModules. It also runs by itself, with `cmake -P`.
file(GLOB_RECURSE NITRO_HEADERS ${CMAKE_CURRENT_LIST_DIR}/../../../node_modules/react-native-nitro-modules/cpp/*.hpp)
file(MAKE_DIRECTORY ${INCLUDE_DIRECTORY}/NitroModules)
foreach(HEADER ${NITRO_HEADERS})
  cmake_path(GET HEADER FILENAME HEADER_NAME)
  file(CREATE_LINK ${HEADER} ${INCLUDE_DIRECTORY}/NitroModules/${HEADER_NAME} SYMBOLIC)
endforeach()
